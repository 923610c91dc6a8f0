/** Product lines that have a barometer. "With barometer" is the suffix by which a GPX creator declares one. */
const BAROMETRIC_DEVICE =
  /with barometer|\b(edge|f[eē]nix|epix|elemnt|wahoo|karoo|hammerhead|coros|suunto|bryton|sigma|srm|lezyne|igpsport|magene|stages)/i;
/** The models of those lines that have none. */
const GPS_ONLY_DEVICE = /edge ?(20|25|200|205|touring)\b|suunto (3|5|ambit\d? (sport|run)|spartan trainer)\b/i;

export const isBarometricDevice = (deviceName: string): boolean =>
  BAROMETRIC_DEVICE.test(deviceName) && !GPS_ONLY_DEVICE.test(deviceName);
