import { useLocalSearchParams } from 'expo-router';

import { AdoptButton } from '~/components/areas/AdoptButton';
import { AreaPage } from '~/components/areas/AreaPage';
import { NotFound } from '~/components/ui/NotFound';
import { Screen } from '~/components/ui/Screen';
import { useGuide, useUser } from '~/hooks/device';

export default function AreaScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const area = useGuide((guide) => guide.areaById.get(id));
  const isTeacher = useUser()?.role === 'teacher';
  if (!area) return <NotFound />;
  return (
    <Screen title={area.name} width="twoColumns" footer={isTeacher && <AdoptButton areaId={id} />}>
      <AreaPage area={area} />
    </Screen>
  );
}
