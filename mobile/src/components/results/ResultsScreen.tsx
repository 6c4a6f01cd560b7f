import { RESULT_FILES, resultsApi } from '@field-guide/core/api/results';
import type { ResultFilters } from '@field-guide/core/schemas/results';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ServerData } from '~/components/staff/ServerData';
import { Button } from '~/components/ui/Button';
import { FetchedList } from '~/components/ui/FetchedList';
import { Notice } from '~/components/ui/Notice';
import { Screen } from '~/components/ui/Screen';
import { useDevice } from '~/hooks/device';
import { useAttempt } from '~/hooks/useAttempt';
import { useFetch } from '~/hooks/useServerData';
import { saveFile } from '~/lib/saveFile';
import { useIsWide } from '~/theme/theme';

import { Figures } from './Figures';
import { ResultFilterBar } from './ResultFilterBar';

function SaveButtons({ filters }: { filters: ResultFilters }) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const { attempt, busy, problem } = useAttempt();

  async function save(format: keyof typeof RESULT_FILES) {
    const { name, type } = RESULT_FILES[format];
    await saveFile(name, type, await api.download(resultsApi[format], { query: filters }));
  }
  const buttonFor = (format: keyof typeof RESULT_FILES) => ({
    label: t(`results.save.${format}`),
    className: 'grow',
    disabled: busy,
    onPress: () => attempt(() => save(format)),
  });
  return (
    <>
      {problem && <Notice tone="bad" message={problem} />}
      <View className="flex-row flex-wrap gap-2">
        <Button pill icon="download-outline" {...buttonFor('csv')} />
        <Button pill variant="primary" icon="print-outline" {...buttonFor('page')} />
      </View>
    </>
  );
}

function ResultsPage() {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  const [filters, setFilters] = useState<ResultFilters>({ classId });
  const query = useFetch(resultsApi.figures, { query: filters });
  return (
    <Screen
      title={t('results.title')}
      width="twoColumns"
      footer={<SaveButtons filters={filters} />}
    >
      <View className={wide ? 'mx-4 border-x border-line' : ''}>
        <ResultFilterBar
          filters={filters}
          onChange={(changes) => setFilters({ ...filters, ...changes })}
        />
      </View>
      <FetchedList query={query}>{(results) => <Figures results={results} />}</FetchedList>
    </Screen>
  );
}

export function ResultsScreen() {
  return (
    <ServerData>
      <ResultsPage />
    </ServerData>
  );
}
