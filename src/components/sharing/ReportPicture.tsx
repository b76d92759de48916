import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Report, ReportRow } from '@/domain/sharing/report';
import { joinParts } from '@/locales/formatters';
import { APP_NAME, colors, sizes, spacing } from '@/theme';

import { Bar } from '../charts/Bar';
import { AppText, type AppTextProps } from '../ui/AppText';
import { layout } from '../ui/layout';
import {
  MIN_PICTURE_HEIGHT,
  PICTURE_WIDTH,
  PictureBackground,
  ScoreSparkline,
} from './PictureGraphics';

/** The longest title that fits one line in the display variant. */
const MAX_DISPLAY_TITLE_LENGTH = 11;
/** A word that does not fit half of the picture in the heading variant. */
const LONG_WORD_PATTERN = /[^\s-]{15}/;

/** Ignores the system text size, and renders nothing without children. */
function PictureText({ style, ...props }: AppTextProps) {
  if (!props.children) return null;
  return <AppText allowFontScaling={false} {...props} style={[layout.centeredText, style]} />;
}

function ResultHeading({ title, result }: Required<Pick<Report, 'title' | 'result'>>) {
  const variant = LONG_WORD_PATTERN.test(`${title} ${result.opponent}`) ? 'label' : 'heading';
  return (
    <>
      <View style={[layout.row, styles.teams]}>
        <PictureText variant={variant} color="accent" style={layout.fill}>
          {title}
        </PictureText>
        <PictureText variant={variant} color="opponent" style={layout.fill}>
          {result.opponent}
        </PictureText>
      </View>
      <View style={layout.row}>
        <PictureText variant="display" color="accent" style={[layout.fill, styles.score]}>
          {String(result.ownScore)}
        </PictureText>
        <PictureText variant="display" color="opponent" style={[layout.fill, styles.score]}>
          {String(result.oppScore)}
        </PictureText>
        <View style={[StyleSheet.absoluteFill, layout.centered]}>
          <PictureText variant="display">–</PictureText>
        </View>
      </View>
    </>
  );
}

function MatchRow({ label, details, value, ratio }: ReportRow) {
  return (
    <View style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <PictureText variant="panelTitle" style={styles.leftText}>
          {label}
        </PictureText>
        <PictureText variant="caption" style={styles.leftText}>
          {joinParts(...details)}
        </PictureText>
      </View>
      {ratio === undefined ? (
        <PictureText variant="title">{value}</PictureText>
      ) : (
        <>
          <View style={styles.bar}>
            <Bar ratio={ratio} />
          </View>
          <PictureText variant="panelTitle" style={styles.time}>
            {value}
          </PictureText>
        </>
      )}
    </View>
  );
}

/** The view that sharePicture captures. It grows in height with its content. */
export function ReportPicture({ report, ref }: { report: Report; ref: Ref<View> }) {
  const { title, result, rows, names } = report;
  const isTitleLarge = !rows && title.length <= MAX_DISPLAY_TITLE_LENGTH;
  return (
    <View ref={ref} collapsable={false} style={styles.picture}>
      <PictureBackground />
      <PictureText color="textSecondary">{joinParts(...report.dateParts)}</PictureText>
      <View style={styles.heading}>
        {result ? (
          <ResultHeading title={title} result={result} />
        ) : (
          <PictureText variant={isTitleLarge ? 'display' : 'title'} color="accent">
            {title}
          </PictureText>
        )}
        <PictureText variant={rows ? 'body' : 'metric'} color={rows ? 'textSecondary' : 'opponent'}>
          {report.subtitle}
        </PictureText>
        <PictureText variant="display">{report.total}</PictureText>
        <PictureText variant="panelTitle">{report.qualifiers?.join('\n')}</PictureText>
        <PictureText variant="caption">{report.breakScores}</PictureText>
        {result && <ScoreSparkline {...result} />}
      </View>
      {rows && (
        <View style={styles.rows}>
          {rows.map((row, index) => (
            <MatchRow key={index} {...row} />
          ))}
        </View>
      )}
      <View style={layout.stack}>
        <PictureText variant="heading">{joinParts(...report.highlights)}</PictureText>
        {names && (
          <View style={styles.names}>
            {names.map((name, index) => (
              <PictureText key={index} style={styles.name}>
                {name}
              </PictureText>
            ))}
          </View>
        )}
        <PictureText variant="caption">{report.footnote}</PictureText>
      </View>
      <PictureText variant="smallLabel" color="textSecondary">
        {APP_NAME}
      </PictureText>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: PICTURE_WIDTH,
    minHeight: MIN_PICTURE_HEIGHT,
    justifyContent: 'space-between',
    gap: spacing.panel,
    paddingHorizontal: spacing.section,
    paddingVertical: spacing.page,
    backgroundColor: colors.background,
  },
  heading: { gap: spacing.tiny },
  teams: {
    paddingBottom: spacing.small,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
  },
  score: { fontSize: 72, lineHeight: 84 },
  rows: { borderTopWidth: sizes.border, borderColor: colors.pressedSurface },
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.tiny,
    borderBottomWidth: sizes.border,
    borderColor: colors.pressedSurface,
  },
  leftText: { textAlign: 'left' },
  bar: { width: 90, flexDirection: 'row' },
  time: { minWidth: sizes.control, textAlign: 'right' },
  names: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.tiny },
  name: {
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    backgroundColor: colors.pressedSurface,
  },
});
