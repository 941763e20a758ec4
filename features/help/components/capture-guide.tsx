import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  IllustratedMessage,
  type IllustratedMessageProps,
} from '@/components/illustrations/illustrated-message';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SCREEN_PADDING } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { navigateBack } from '@/utils/navigation';

const PAGES: readonly IllustratedMessageProps[] = [
  {
    illustration: 'mat',
    title: 'Lay pieces on your cutting mat',
    message:
      'Oaktag reads the mat’s grid for the exact size. Press the pieces flat and leave a finger’s width between them.',
  },
  {
    illustration: 'viewfinder',
    title: 'Hold the phone above them',
    message: 'Keep every edge in view, with some mat showing all around. Even light works best.',
  },
  {
    illustration: 'trace',
    title: 'Too big? Trace it',
    message:
      'Aim at the edge from straight above. Tap for a corner, or hold and glide along a curve.',
  },
  {
    illustration: 'tape',
    title: 'No mat? Measure once',
    message:
      'Without a mat, the size is an estimate. Correct it with one tape measurement before you cut.',
  },
];

export function CaptureGuide({ onDone }: { onDone: () => void }): ReactNode {
  const { colors } = useTheme();
  const pagerRef = useRef<ScrollView>(null);
  const [{ width, height }, setPageSize] = useState({ width: 0, height: 0 });
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PAGES.length - 1;

  function showNextPage(): void {
    pagerRef.current?.scrollTo({ x: (pageIndex + 1) * width });
  }

  return (
    <Screen>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading" isCompact>
          Capture guide
        </AppText>
        <IconButton icon="close" label="Close guide" background="fill" onPress={onDone} />
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onLayout={(event) => setPageSize(event.nativeEvent.layout)}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        scrollEventThrottle={32}
      >
        {PAGES.map((page) => (
          <View key={page.title} style={{ width, height }}>
            <IllustratedMessage {...page} />
          </View>
        ))}
      </ScrollView>
      <View accessible aria-label={`Page ${pageIndex + 1} of ${PAGES.length}`} style={styles.dots}>
        {PAGES.map((page, index) => (
          <View
            key={page.title}
            style={[
              styles.dot,
              index === pageIndex
                ? { width: 22, backgroundColor: colors.text }
                : { backgroundColor: colors.border },
            ]}
          />
        ))}
      </View>
      <Button
        label={isLastPage ? 'Got it' : 'Next'}
        onPress={isLastPage ? onDone : showNextPage}
        style={styles.button}
      />
    </Screen>
  );
}

export function GuideScreen(): ReactNode {
  return <CaptureGuide onDone={navigateBack} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SCREEN_PADDING,
    paddingRight: 13,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingBottom: 20 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  button: { marginHorizontal: SCREEN_PADDING },
});
