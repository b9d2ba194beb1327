export const baseApi = {};
