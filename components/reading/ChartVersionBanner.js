import { Banner } from '../ui/Banner';

/** After a chart edit, switches Today between its saved reading and one from the new chart. */
export function ChartVersionBanner({ usesCurrentChart, onChange }) {
  if (usesCurrentChart) {
    return (
      <Banner
        message="This is today with your new chart. It is not saved."
        actions={[{ label: 'Back to the saved reading', onPress: () => onChange(false) }]}
      />
    );
  }
  return (
    <Banner
      message="Today’s reading came from your earlier birth data."
      actions={[{ label: 'See today with the new chart', onPress: () => onChange(true) }]}
    />
  );
}
