import { type ReactNode, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { type Report, serializeReport } from '@/domain/sharing/report';
import { useExclusiveAction } from '@/hooks/guards';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { sizes, spacing } from '@/theme';

import { Button } from '../ui/Button';
import { MessageSquareIcon, ShareIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Screen, ScrollContent } from '../ui/Screen';
import { MIN_PICTURE_HEIGHT, PICTURE_WIDTH } from './PictureGraphics';
import { ReportPicture } from './ReportPicture';

const PICTURE_WIDTH_PX = 1080;
const FRAME_WIDTH = PICTURE_WIDTH + 2 * sizes.border;
const MAX_PREVIEW_SCALE = 1.25;
/** In a lower window, options in the footer would leave no room for the preview. */
const MIN_FOOTER_OPTIONS_HEIGHT = 600;

/** The preview of report and its share buttons. In the footer, options keep their position. */
export function ShareLayout({ report, options }: { report: Report; options?: ReactNode }) {
  const { t } = useLocale();
  const services = useServices();
  const runExclusively = useExclusiveAction();
  const pictureRef = useRef<View>(null);
  const [frameSize, handleLayout] = useLayoutSize();
  const { width, height } = useWindowDimensions();
  const scale = Math.min((width - 2 * spacing.page) / FRAME_WIDTH, MAX_PREVIEW_SCALE);
  const frameHeight = frameSize?.height ?? MIN_PICTURE_HEIGHT;
  const hasFooterOptions = height >= MIN_FOOTER_OPTIONS_HEIGHT;
  const text = serializeReport(report);

  function sharePicture(): void {
    const pictureOptions = { name: report.fileName, widthPx: PICTURE_WIDTH_PX };
    void runExclusively(
      () => services.sharePicture(pictureRef.current!, pictureOptions),
      t('share.failed'),
    );
  }

  return (
    <Screen
      title={t('share.title')}
      footer={
        <>
          {hasFooterOptions && options}
          <View style={layout.columns}>
            <Button
              testID="share-text"
              icon={MessageSquareIcon}
              label={t('share.asText')}
              onPress={() => void runExclusively(() => services.shareText(text), t('share.failed'))}
              style={layout.fill}
            />
            <Button
              testID="share-picture"
              variant="primary"
              icon={ShareIcon}
              label={t('share.picture')}
              onPress={sharePicture}
              style={layout.fill}
            />
          </View>
        </>
      }
    >
      <ScrollContent isReadOnly>
        {!hasFooterOptions && options}
        <View
          testID="share-preview"
          accessible
          role="img"
          aria-label={text}
          style={[styles.preview, { width: FRAME_WIDTH * scale, height: frameHeight * scale }]}
        >
          <View
            onLayout={handleLayout}
            style={[layout.box, styles.frame, { transform: [{ scale }] }]}
          >
            <ReportPicture ref={pictureRef} report={report} />
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center' },
  frame: { position: 'absolute', width: FRAME_WIDTH, transformOrigin: 'left top' },
});
