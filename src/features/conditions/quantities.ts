import Thermometer from 'lucide-react-native/icons/thermometer';
import WavesArrowUp from 'lucide-react-native/icons/waves-arrow-up';

/** How each measured quantity is read from the response and shown. */
export const QUANTITIES = {
  tempC: {
    icon: Thermometer,
    timeField: 'tempMeasuredAt',
    siteField: 'tempSite',
    fractionDigits: 1,
    symbol: '°C',
    minChartSpan: 2,
  },
  levelM: {
    icon: WavesArrowUp,
    timeField: 'levelMeasuredAt',
    siteField: 'levelSite',
    fractionDigits: 2,
    symbol: 'm',
    minChartSpan: 0.2,
  },
} as const;
export type Quantity = keyof typeof QUANTITIES;
