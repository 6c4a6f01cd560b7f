import { sheetsApi, type SheetWithAuthor } from '@field-guide/core/api/sheets';
import { totalCounts } from '@field-guide/core/rules/trips';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Row } from '~/components/ui/Row';
import { Text } from '~/components/ui/Text';
import { useDevice } from '~/hooks/device';
import { useAttempt } from '~/hooks/useAttempt';
import { useRefresh } from '~/hooks/useServerData';
import { useSpeciesName } from '~/hooks/useSpeciesName';

export function StudentSheetRow({ sheet, name }: { sheet: SheetWithAuthor; name: string }) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const nameOf = useSpeciesName();
  const refresh = useRefresh();
  const { attempt, busy, problem } = useAttempt();
  const { id, setAside } = sheet;
  const tallies = totalCounts([sheet]).map(({ speciesId, total }) =>
    t('common.withCount', { label: nameOf(speciesId), n: total }),
  );
  const toggle = () =>
    api.call(sheetsApi.setAside, { params: { id }, body: { setAside: !setAside } }).then(refresh);
  return (
    <Row
      title={name || t('common.noName')}
      detail={tallies.join(' · ') || t('classes.totals.blank')}
      actions={
        <Button
          key={String(setAside)}
          pill
          label={t(setAside ? 'classes.totals.countAgain' : 'classes.totals.setAside')}
          busy={busy}
          onPress={() => attempt(toggle)}
        />
      }
    >
      {setAside && (
        <Text size="sm" className="font-medium">
          {t('classes.totals.isAside')}
        </Text>
      )}
      {problem && <Notice tone="bad" message={problem} />}
    </Row>
  );
}
