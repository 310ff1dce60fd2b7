import { useRef, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getQuranTextStyle } from './tokenStyles';

/** Large enough that rounding to whole pixels is negligible. */
const FONT_SIZE = 50;
/** Wider than any token, so that none is measured wrapped. */
const CONTAINER_WIDTH = 20 * FONT_SIZE;

export type TokenWidths = ReadonlyMap<string, number>;

interface TokenMeasurerProps {
  texts: string[];
  /** Receives the width in em of each of `texts`. */
  onMeasure(widths: TokenWidths): void;
}

/** Lays out `texts` invisibly to get their widths from the device's own text shaper. */
export function TokenMeasurer({ texts, onMeasure }: TokenMeasurerProps): ReactElement {
  const widths = useRef(new Map<string, number>());
  const distinctTexts = [...new Set(texts)];

  function recordWidth(text: string, width: number): void {
    widths.current.set(text, width / FONT_SIZE);
    if (widths.current.size === distinctTexts.length) onMeasure(widths.current);
  }

  return (
    <View aria-hidden style={styles.container}>
      {distinctTexts.map((text) => (
        <Text
          key={text}
          testID="measured-token"
          allowFontScaling={false}
          onLayout={(event) => recordWidth(text, event.nativeEvent.layout.width)}
          style={styles.token}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', width: CONTAINER_WIDTH, opacity: 0, pointerEvents: 'none' },
  token: { ...getQuranTextStyle(FONT_SIZE), position: 'absolute' },
});
