import type { FileRef } from '@field-guide/core';

import { Picture, type Fitting } from '~/components/photos/Picture';
import { useGuideFile } from '~/hooks/device';

interface Props extends Fitting {
  file: FileRef;
  /** Stands in until the full picture is on the device. */
  thumbnail?: FileRef | null;
  label?: string;
}

/** Shown whole by default, since a crop could cut off the marks that identify the animal. */
export function GuideImage({ file, thumbnail, label, ...fitting }: Props) {
  const full = useGuideFile(file);
  const small = useGuideFile(thumbnail);
  return <Picture source={full.uri || !small.uri ? full : small} label={label} {...fitting} />;
}
