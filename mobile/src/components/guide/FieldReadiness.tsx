import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/ui/Notice';
import { useDevice, useGuideDownload } from '~/hooks/device';
import { useLocationPermission } from '~/hooks/location/usePermission';
import { usePlatformGaps } from '~/hooks/usePlatformGaps';

/** Whether this device is ready for a day with no signal, or else what it lacks. */
export function FieldReadiness() {
  const { t } = useTranslation();
  const { guide } = useDevice();
  const hasGuide = useGuideDownload().state === 'complete';
  const { permission, request } = useLocationPermission();
  const platform = usePlatformGaps();
  if (permission === null) return null;

  const gaps = [
    ...(hasGuide ? [] : (['guide'] as const)),
    ...(permission === 'granted' ? [] : ([permission] as const)),
    ...platform.gaps,
  ];
  if (gaps.length === 0) return <Notice tone="good" message={t('species.readiness.ready')} />;

  const list = gaps.map((gap) => t(`species.readiness.gaps.${gap}`)).join('; ');
  const mend = () => Promise.all([guide.resume(), request(), platform.mend?.()]);
  return (
    <Notice
      tone="warn"
      message={t('species.readiness.lacks', { list })}
      action={{ label: t('species.readiness.mend'), onPress: mend }}
    />
  );
}
