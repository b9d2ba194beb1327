export type CreatePushChannel = () => object;
