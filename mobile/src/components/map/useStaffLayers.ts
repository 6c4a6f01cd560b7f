import type { GuideLayer } from '@field-guide/core';
import { useEffect, useState } from 'react';

import { useDevice, useGuide, useOnline } from '~/hooks/device';
import type { StaffLayer } from '~/lib/map/base';

export type { StaffLayer };

const NONE: StaffLayer[] = [];
/** Read once for all maps, so that each shape is also projected only once. */
const loaded = new WeakMap<GuideLayer[], StaffLayer[]>();

export function useStaffLayers(): StaffLayer[] {
  const { guide } = useDevice();
  const layers = useGuide((all) => all.layers);
  const online = useOnline();
  const [shown, setShown] = useState(NONE);

  useEffect(() => {
    if (layers.length === 0 || loaded.has(layers)) return;
    let isWanted = true;
    const reading = layers.map(async ({ kind, shapeFile }) => {
      const shape = await guide.readJson<Omit<StaffLayer, 'kind'>>(shapeFile);
      return shape ? [{ kind, ...shape }] : [];
    });
    void Promise.all(reading).then((results) => {
      const found = results.flat();
      if (found.length === layers.length) loaded.set(layers, found);
      if (isWanted) setShown(found);
    });
    return () => {
      isWanted = false;
    };
  }, [guide, layers, online]);

  return layers.length === 0 ? NONE : (loaded.get(layers) ?? shown);
}
