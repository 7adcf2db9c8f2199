import { RADIUS, ROW, SPACE, TOUCH_TARGET } from '../theme/metrics';
import { stylesByTone, themedStyles } from '../theme/theme';

/** Shared by the quiz's options, Review's marked ones and the pie's legend. */
export const useOptionStyles = themedStyles((colors) => ({
  list: { padding: 10, gap: SPACE.tight },
  row: {
    ...ROW,
    gap: 10,
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: SPACE.gap,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  ...stylesByTone(colors, ({ tint, fill }) => ({ backgroundColor: tint, borderColor: fill })),
  ring: {
    width: 20,
    height: 20,
    margin: 1,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.unattempted.fill,
  },
}));
