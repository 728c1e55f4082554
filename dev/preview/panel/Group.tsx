import type { ReactNode } from 'react';

interface Props {
  title: string;
  status?: string;
  wide?: boolean;
  children: ReactNode;
}

const Group = ({ title, status, wide, children }: Props) => (
  <section aria-label={title} className={wide ? 'wide' : undefined}>
    <header>
      <h2>{title}</h2>
      <p>{status}</p>
    </header>
    <div className="actions">{children}</div>
  </section>
);

export default Group;
