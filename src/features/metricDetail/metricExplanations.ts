import type { MetricKey } from '../../domain/metrics/metricStatistics';

export const METRIC_EXPLANATIONS: Record<MetricKey, string> = {
  hrvMs:
    'How much the gap between your heartbeats varies, averaged over the whole day. Higher than your usual tends to mean better recovery.',
  restingHr:
    'Your heart rate when you’re awake and at ease. It tends to rise after short nights, alcohol and hard training.',
  sleepMin:
    'Time asleep in your main sleep, without naps. Most adults do best on 7 to 9 hours. Partly recorded nights are left out of averages.',
  inBedMin:
    'Time in bed, which your iPhone or a sleep app records even without a watch. It’s usually longer than your time asleep.',
  activeKcal: 'The energy you use by moving, on top of what your body uses at rest.',
  exerciseMin:
    'Minutes at the effort of a brisk walk or above. A hard day can lift the next morning’s stress before it pays off.',
  standH: 'Hours in which you stood and moved for at least a minute.',
  steps: 'Steps from your iPhone and watch, merged by Apple Health so that none counts twice.',
  daylightMin:
    'Time outdoors, measured by your watch’s light sensor. Morning light helps set your body clock.',
  mindfulMin: 'Mindful sessions in Apple Health, plus the breathing sessions that you finish here.',
  noiseDb:
    'The average sound level around you. Loud moments weigh more than quiet ones, as they do for your ears.',
  waterMl: 'The water that you log here and in other apps.',
  caffeineMg:
    'The caffeine that you log here and in other apps. About half of it is still with you five hours later.',
};
