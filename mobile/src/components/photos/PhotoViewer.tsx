import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PanZoom } from '~/components/gestures/PanZoom';
import { FullScreen } from '~/components/ui/FullScreen';
import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';
import { useSize } from '~/hooks/useSize';
import { clamp, NO_MOVE, type Move, type Size } from '~/lib/map/camera';

const MOST_ZOOM = 6;

/** The view after a move, kept from leaving the picture. */
function after(view: Move, move: Move, { width, height }: Size): Move {
  const zoom = clamp(view.zoom * move.zoom, 1, MOST_ZOOM);
  const within = (shift: number, side: number) =>
    clamp(shift, (side * (1 - zoom)) / 2, (side * (zoom - 1)) / 2);
  const factor = zoom / view.zoom;
  return {
    zoom,
    dx: within(view.dx * factor + move.dx, width),
    dy: within(view.dy * factor + move.dy, height),
  };
}

interface Props {
  title: string;
  caption?: string;
  /** Beside the zoom buttons. */
  controls?: ReactNode;
  onClose: () => void;
  /** A picture that fills its parent. */
  children: ReactNode;
}

function Zoomable({ title, controls, children }: Pick<Props, 'title' | 'controls' | 'children'>) {
  const { t } = useTranslation();
  const [size, ref, onLayout] = useSize();
  const [view, setView] = useState(NO_MOVE);
  const move = (by: Move) => size && setView(after(view, by, size));
  return (
    <View ref={ref} onLayout={onLayout} className="flex-1 overflow-hidden bg-black">
      {size && (
        <PanZoom label={title} size={size} view={view} onMove={move}>
          <View
            className="absolute"
            style={{
              width: size.width * view.zoom,
              height: size.height * view.zoom,
              left: view.dx - (size.width * (view.zoom - 1)) / 2,
              top: view.dy - (size.height * (view.zoom - 1)) / 2,
            }}
          >
            {children}
          </View>
        </PanZoom>
      )}
      <View className="absolute bottom-3 right-3 flex-row rounded-full bg-surface">
        {controls}
        <IconButton
          icon="remove"
          label={t('map.zoomOut')}
          onPress={() => move({ ...NO_MOVE, zoom: 0.5 })}
        />
        <IconButton
          icon="add"
          label={t('map.zoomIn')}
          onPress={() => move({ ...NO_MOVE, zoom: 2 })}
        />
      </View>
    </View>
  );
}

export function PhotoViewer({ title, caption, controls, onClose, children }: Props) {
  return (
    <FullScreen
      title={title}
      onClose={onClose}
      footer={caption ? <Text size="sm">{caption}</Text> : undefined}
    >
      <Zoomable title={title} controls={controls}>
        {children}
      </Zoomable>
    </FullScreen>
  );
}
