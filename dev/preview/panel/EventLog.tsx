import { phoneEvents, useObservable } from '../phoneState';

export function EventLog() {
  const events = useObservable(phoneEvents);
  return (
    <section>
      <h2>Handed to the phone</h2>
      {events.length === 0 && <p>Calls, shares, mail and notifications appear here.</p>}
      <ol>
        {[...events].reverse().map(({ kind, text, fileUris }, index) => (
          <li key={events.length - index}>
            <b>{kind}</b> {text}
            {fileUris.map((uri) => (
              <a key={uri} href={uri} target="_blank" rel="noreferrer">
                Open file
              </a>
            ))}
          </li>
        ))}
      </ol>
    </section>
  );
}
