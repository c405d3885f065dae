import Activity from 'lucide-react-native/icons/activity';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplet from 'lucide-react-native/icons/droplet';
import Ear from 'lucide-react-native/icons/ear';
import Flame from 'lucide-react-native/icons/flame';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';

import type { MetricKey } from '../../domain/metrics/metricStatistics';
import type { Icon } from './Icon';
import type { ToneName } from './themes';

interface MetricStyle {
  shortName: string;
  name: string;
  icon: Icon;
  tone: ToneName;
  /** Bars for amounts, an area for levels. */
  chartKind: 'bars' | 'area';
}

export const METRIC_STYLES: Record<MetricKey, MetricStyle> = {
  hrvMs: {
    shortName: 'HRV',
    name: 'Heart rate variability',
    icon: Activity,
    tone: 'hrv',
    chartKind: 'area',
  },
  restingHr: {
    shortName: 'Resting HR',
    name: 'Resting heart rate',
    icon: Heart,
    tone: 'hrv',
    chartKind: 'area',
  },
  sleepMin: {
    shortName: 'Sleep',
    name: 'Time asleep',
    icon: Moon,
    tone: 'sleep',
    chartKind: 'bars',
  },
  inBedMin: {
    shortName: 'In bed',
    name: 'Time in bed',
    icon: BedDouble,
    tone: 'sleep',
    chartKind: 'bars',
  },
  activeKcal: {
    shortName: 'Active',
    name: 'Active calories',
    icon: Flame,
    tone: 'energy',
    chartKind: 'bars',
  },
  exerciseMin: {
    shortName: 'Exercise',
    name: 'Exercise',
    icon: Timer,
    tone: 'exercise',
    chartKind: 'bars',
  },
  standH: {
    shortName: 'Stand',
    name: 'Stand hours',
    icon: PersonStanding,
    tone: 'stand',
    chartKind: 'bars',
  },
  steps: { shortName: 'Steps', name: 'Steps', icon: Footprints, tone: 'steps', chartKind: 'bars' },
  daylightMin: {
    shortName: 'Daylight',
    name: 'Daylight',
    icon: Sun,
    tone: 'daylight',
    chartKind: 'bars',
  },
  mindfulMin: {
    shortName: 'Mindful',
    name: 'Mindful minutes',
    icon: Flower2,
    tone: 'mindful',
    chartKind: 'bars',
  },
  noiseDb: {
    shortName: 'Noise',
    name: 'Ambient noise',
    icon: Ear,
    tone: 'noise',
    chartKind: 'area',
  },
  waterMl: { shortName: 'Water', name: 'Water', icon: Droplet, tone: 'water', chartKind: 'bars' },
  caffeineMg: {
    shortName: 'Caffeine',
    name: 'Caffeine',
    icon: Coffee,
    tone: 'caffeine',
    chartKind: 'bars',
  },
};
