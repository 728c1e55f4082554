export const tab = {};
export const pages = {};
