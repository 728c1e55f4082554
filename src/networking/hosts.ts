import type { CarHosts } from '../types/ports';

const AUTH = 'https://auth.tesla.com';
const CHINA_AUTH = 'https://auth.tesla.cn';
const FLEET_TOKEN = 'https://fleet-auth.prd.vn.cloud.tesla.com';

export const carmakerHosts: CarHosts = {
  owner: {
    world: {
      auth: AUTH,
      api: 'https://owner-api.teslamotors.com',
      stream: 'wss://streaming.vn.teslamotors.com/streaming/',
    },
    china: {
      auth: CHINA_AUTH,
      api: 'https://owner-api.vn.cloud.tesla.cn',
      stream: 'wss://streaming.vn.cloud.tesla.cn/streaming/',
    },
  },
  fleet: {
    na: {
      auth: AUTH,
      token: FLEET_TOKEN,
      api: 'https://fleet-api.prd.na.vn.cloud.tesla.com',
    },
    eu: {
      auth: AUTH,
      token: FLEET_TOKEN,
      api: 'https://fleet-api.prd.eu.vn.cloud.tesla.com',
    },
    cn: {
      auth: CHINA_AUTH,
      token: CHINA_AUTH,
      api: 'https://fleet-api.prd.cn.vn.cloud.tesla.cn',
    },
  },
};
