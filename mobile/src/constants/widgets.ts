import type { IconName } from '../types/theme.types';
import type { WidgetId } from '../types/widget.types';

export const WIDGETS: Record<WidgetId, { label: string; icon: IconName; explanation: string }> = {
  sinr: {
    label: 'SINR',
    icon: 'bar-chart',
    explanation:
      'How far the signal stands above noise and interference. Higher is better. It ripples as beams change, and dips for a moment at each satellite handover, about every two minutes. A flat panel counts as online from 0 dB.',
  },
  tilt: {
    label: 'Tilt',
    icon: 'crosshair',
    explanation:
      'The antenna’s angle from level, worked out from its pitch and roll. The bubble moves to the high side. A tilt that drifts over time suggests a loose mount.',
  },
  obstructions: {
    label: 'Obstructions',
    icon: 'pie-chart',
    explanation:
      'The share of sky that is blocked, from the blockage settings of this terminal’s installation. The dot is the satellite in use. The chart is shaded where the terminal itself reported a blockage.',
  },
  trueNorth: {
    label: 'True North',
    icon: 'compass',
    explanation:
      'The terminal must know where true north is before it can aim. Its calibration finds the offset between north and the antenna’s front. Calibrate again after you turn the antenna.',
  },
  angle: {
    label: 'Angle',
    icon: 'arrow-up-right',
    explanation:
      'Where the satellite in use stands. Elevation is its height above the horizon, and azimuth is its direction clockwise from true north. Both change all the time, and jump at a handover.',
  },
  heading: {
    label: 'Heading (Yaw)',
    icon: 'navigation',
    explanation:
      'The direction that the antenna’s front faces, clockwise from true north. On a fixed mount it should not change. If it does, tighten the mount and check the blockage settings.',
  },
  temperature: {
    label: 'Temperature',
    icon: 'thermometer',
    explanation:
      'The temperature of the hottest antenna. Below 50 °C is normal, 50 to 70 °C is a warning, and above 70 °C is critical. Keep air moving around the antenna, and keep it away from exhausts.',
  },
  service: {
    label: 'Service status',
    icon: 'globe',
    explanation:
      'Online means that the service is registered and the last reading is under three statistics intervals old. A flat panel also needs a SINR of 0 dB or more. The chart is shaded where the terminal was offline.',
  },
};
