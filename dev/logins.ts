export const DEMO_RIDER = 'demo@example.com';
export const DEMO_SHOP_STAFF = 'shop@example.com';
