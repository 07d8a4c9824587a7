export const marketReducers = {};
