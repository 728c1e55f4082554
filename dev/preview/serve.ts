import { liveBundle } from './metro';
import { startPreview } from './server';

const port = Number(process.env.PORT || 8080);

liveBundle()
  .then(bundle => startPreview({ port, bundle, earliest: Date.now }))
  .then(({ origin }) => console.log(`Odowatt is running at ${origin}`))
  .catch(error => {
    console.error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken. Choose another: PORT=${port + 10} npm run dev`
        : error.message,
    );
    process.exit(1);
  });
