declare module 'magvar' {
  /** Declination in degrees, positive east. `when` is a date or a decimal year. */
  export function magvar(
    latitudeDeg: number,
    longitudeDeg: number,
    altitudeKm: number,
    when: Date | number,
  ): number;
}
