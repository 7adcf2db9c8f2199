import { createContext, useContext } from 'react';
import { PageFrame } from './PageFrame';

const Parts = createContext(null);

function Slot({ name }) {
  return useContext(Parts)[name];
}

// The frame is given slots that never change. New words, such as the next page of Review, then
// redraw only the parts, and not the frame and its three scroll views.
const HEADER = <Slot name="header" />;
const LEAD = <Slot name="lead" />;
const BODY = <Slot name="children" />;
const FOOTER = <Slot name="footer" />;

/**
 * Every screen is one of these: a header, content that scrolls, and a footer that stays put. The
 * content is `lead`, then the children. `ref` gets `scrollToTop`. Other props are PageFrame's.
 */
export function Page({ header, lead, footer, children, ...props }) {
  return (
    <Parts value={{ header, lead, footer, children }}>
      <PageFrame header={HEADER} lead={lead && LEAD} footer={footer && FOOTER} {...props}>
        {children && BODY}
      </PageFrame>
    </Parts>
  );
}
