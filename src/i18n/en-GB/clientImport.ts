export const clientImport = {};
