/** Leeward's mark on a 64 × 64 grid: two sails on calm water. The app icons are drawn from it. */
export const BRAND_MARK_PATHS = {
  mainsail: 'M31 7c13 8 21 21 22 35H31z',
  foresail: 'M26.5 17v25H11c7-7 12-15 15.5-25z',
  water: 'M8 52q6-5 12 0t12 0t12 0t12 0',
};
