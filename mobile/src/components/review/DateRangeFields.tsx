import { useTranslation } from 'react-i18next';

import { DateTimeField } from '~/components/forms/DateTimeField';
import { ToggleField } from '~/components/forms/ToggleField';
import { useToday } from '~/hooks/school/trips';

interface Dates {
  from?: string;
  to?: string;
}

/** All dates, or a first and a last one, which start as this year. */
export function DateRangeFields(props: { dates: Dates; onChange: (changes: Dates) => void }) {
  const { dates, onChange } = props;
  const { t } = useTranslation();
  const today = useToday();
  const thisYear = { from: `${today.slice(0, 4)}-01-01`, to: today };
  return (
    <>
      <ToggleField
        label={t('staff.export.someDates')}
        value={dates.from !== undefined}
        onChange={(isOn) => onChange(isOn ? thisYear : { from: undefined, to: undefined })}
      />
      {(['from', 'to'] as const).map(
        (end) =>
          dates[end] !== undefined && (
            <DateTimeField
              key={end}
              label={t(`staff.export.${end}`)}
              value={dates[end]}
              onChange={(date) => onChange({ [end]: date })}
            />
          ),
      )}
    </>
  );
}
