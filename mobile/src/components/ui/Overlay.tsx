import { Messages } from './Messages';
import { ModalLayer, type LayerProps } from './ModalLayer';

/** Covers the whole app while it is mounted: a full-screen map or photo, or a sheet. */
export function Overlay({ children, ...layer }: LayerProps) {
  return (
    <ModalLayer {...layer}>
      {children}
      <Messages />
    </ModalLayer>
  );
}
