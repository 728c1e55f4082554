import dayjs from 'dayjs';
import type { BrowserPhone } from './browserPhone';
import { showModal } from './present';
import { useRedraw } from './useRedraw';

const LockScreen = ({ phone }: { phone: BrowserPhone }) => {
  useRedraw();
  const { notice, announced } = phone.state;
  const time = dayjs(phone.clock.now());
  const unlock = () => phone.foreground.set(true);

  return (
    <dialog
      className="lock-screen"
      aria-label="Lock screen"
      ref={showModal}
      onCancel={unlock}
    >
      <p>{time.format('dddd D MMMM')}</p>
      <time>{time.format('HH:mm')}</time>
      {notice && (
        <article>
          <strong>{notice.title}</strong>
          <p>{notice.body}</p>
          <button onClick={phone.pressStop}>{notice.stopLabel}</button>
        </article>
      )}
      {announced.slice(-2).map(({ title, body }, index) => (
        <article key={index}>
          <strong>{title}</strong>
          <p>{body}</p>
        </article>
      ))}
      <button className="primary" onClick={unlock}>
        Back to the app
      </button>
    </dialog>
  );
};

export default LockScreen;
