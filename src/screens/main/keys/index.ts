import CarKey from './CarKey';

export const pages = { CarKey };
