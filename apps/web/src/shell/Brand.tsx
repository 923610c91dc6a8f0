import markUrl from '../../../mobile/assets/mark.svg';

/** The app's mark and name, with the page's title. */
export function Brand({ title }: { title: string }) {
  return (
    <div className="brand">
      <img src={markUrl} alt="" />
      <div>
        <p className="label">Bike Ski Log</p>
        <h1>{title}</h1>
      </div>
    </div>
  );
}
