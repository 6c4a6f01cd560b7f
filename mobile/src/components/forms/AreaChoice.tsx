import { useTranslation } from 'react-i18next';

import { useGuide } from '~/hooks/device';

import { ChoiceField } from './ChoiceField';

interface Props {
  label: string;
  /** What to call choosing no area. */
  noneLabel?: string;
  value: string | null;
  onChange: (areaId: string | null) => void;
}

/** Shows nothing while the guide has no areas. */
export function AreaChoice({ noneLabel, ...field }: Props) {
  const { t } = useTranslation();
  const areas = useGuide((guide) => guide.areas);
  if (areas.length === 0) return null;
  const options = [
    { value: null, label: noneLabel ?? t('common.none') },
    ...areas.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <ChoiceField<string | null> options={options} {...field} />;
}
