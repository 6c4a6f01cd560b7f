import type { GuideMedia, Mark } from '@field-guide/core';
import { Fragment, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Text } from '~/components/ui/Text';
import { useSize } from '~/hooks/useSize';
import type { Size } from '~/lib/map/camera';
import { pictureIn, placeLabels, spotOn } from '~/lib/photos/markLayout';
import { useTheme } from '~/theme/theme';

import { GuideImage } from './GuideImage';

const LETTER_WIDTH = 7;
const LINE_HEIGHT = 16;
const FORM_INSET = 8;

interface MarksProps {
  marks: Mark[];
  form: string;
  frame: Size;
  aspect: number;
}

function Marks({ marks, form, frame, aspect }: MarksProps) {
  const { colors, textScale } = useTheme();
  const scale = textScale * useWindowDimensions().fontScale;
  const sizeOf = (text: string) => ({
    width: Math.min(text.length * LETTER_WIDTH * scale + 18, frame.width - 8),
    height: LINE_HEIGHT * scale + 4,
  });
  const picture = pictureIn(frame, aspect);
  const labels = marks.map((mark) => ({ spot: spotOn(picture, mark), size: sizeOf(mark.label) }));
  const { width, height } = sizeOf(form);
  const formCorner = {
    x: 0,
    y: 0,
    width: 2 * (width + FORM_INSET),
    height: 2 * (height + 4 + FORM_INSET),
  };
  const boxes = placeLabels(labels, frame, picture, form ? [formCorner] : []);

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg {...frame}>
        {labels.map(({ spot }, index) => {
          const line = { x1: spot.x, y1: spot.y, x2: boxes[index]!.x, y2: boxes[index]!.y };
          return (
            <Fragment key={index}>
              <Line {...line} stroke={colors['on-fill']} strokeWidth={2.5} strokeOpacity={0.7} />
              <Line {...line} stroke={colors.toast} strokeWidth={1} />
              <Circle
                testID="mark-spot"
                cx={spot.x}
                cy={spot.y}
                r={2.5}
                fill={colors.toast}
                stroke={colors['on-fill']}
              />
            </Fragment>
          );
        })}
      </Svg>
      {boxes.map(({ x, y, width, height }, index) => (
        <View
          key={index}
          className="absolute items-center"
          style={{ left: x - width / 2, top: y - height / 2, width }}
        >
          <View className="max-w-full rounded-md bg-on-fill px-1.5 py-0.5">
            <Text size="xs" className="text-center font-medium" style={{ color: colors.toast }}>
              {marks[index]!.label}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

/** Fills its parent with a guide picture, its form's name and the labels that point at its marks. */
export function MarkedPicture({ picture, marked }: { picture: GuideMedia; marked: boolean }) {
  const { file, thumbnail, form, marks } = picture;
  const [frame, ref, onLayout] = useSize();
  const [aspect, setAspect] = useState<number>();
  return (
    <View ref={ref} onLayout={onLayout} className="h-full w-full">
      <GuideImage file={file} thumbnail={thumbnail} onAspect={setAspect} />
      {marked && frame && aspect ? (
        <Marks marks={marks} form={form} frame={frame} aspect={aspect} />
      ) : null}
      {form ? (
        <View
          className="absolute rounded-full bg-toast px-2.5 py-1"
          style={{ left: FORM_INSET, top: FORM_INSET }}
        >
          <Text size="xs" color="on-fill" className="font-semibold">
            {form}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
