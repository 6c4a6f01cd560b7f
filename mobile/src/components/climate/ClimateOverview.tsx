import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '~/components/ui/Columns';
import { Segments } from '~/components/ui/Segments';
import { useGuide } from '~/hooks/device';
import { openSpecies } from '~/lib/navigation';
import { useIsWide } from '~/theme/theme';

import { AnimalsSheet, type AnimalSet } from './AnimalsSheet';
import { CountsTable } from './CountsTable';
import { CauseShelves, LevelShelves } from './Shelves';
import { Thermometer } from './Thermometer';

type ViewName = 'cause' | 'level' | 'water';

export function ClimateOverview() {
  const { t } = useTranslation();
  const wide = useIsWide();
  const hasCauses = useGuide(({ species }) =>
    species.some(({ climateCauses }) => climateCauses.length > 0),
  );
  const [chosen, setChosen] = useState<ViewName>();
  const [listed, setListed] = useState<AnimalSet | null>(null);
  // A wide screen always shows the thermometer, in its second column.
  const views: ViewName[] = wide ? ['cause', 'level'] : ['cause', 'level', 'water'];
  const view = views.find((name) => name === chosen) ?? (hasCauses ? 'cause' : 'level');
  return (
    <>
      <Columns
        first={
          <>
            <Segments
              label={t('climate.browse')}
              options={views.map((value) => ({ value, label: t(`climate.views.${value}`) }))}
              value={view}
              onChange={setChosen}
              className="border-b border-line bg-surface px-4 py-1"
            />
            {view === 'cause' && <CauseShelves onSeeAll={setListed} />}
            {view === 'level' && <LevelShelves onSeeAll={setListed} />}
          </>
        }
        second={
          <>
            {(wide || view === 'water') && <Thermometer onOpen={(id) => openSpecies(id)} />}
            {view !== 'water' && <CountsTable onChoose={setListed} />}
          </>
        }
      />
      {listed && <AnimalsSheet {...listed} onClose={() => setListed(null)} />}
    </>
  );
}
