import { SPACING } from '../../constants/theme';
import { Caption, Heading, Paragraph } from './AppText';
import { Card } from './Card';
import { Row, RowFill } from './Row';

/** A card with a symbol, a title and a passage of text. */
export function TextCard({ leading, title, subtitle, text, isHero }) {
  return (
    <Card isHero={isHero}>
      <Row gap={SPACING.md}>
        {leading}
        <RowFill gap={0}>
          <Heading variant="subheading">{title}</Heading>
          {subtitle && <Caption>{subtitle}</Caption>}
        </RowFill>
      </Row>
      <Paragraph>{text}</Paragraph>
    </Card>
  );
}
