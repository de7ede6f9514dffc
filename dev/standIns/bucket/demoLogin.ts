/** The demo bucket's test login. It opens nothing else. */
export const DEMO_LOGIN = { keyId: 'DEMO', secret: 'demo-secret' };
