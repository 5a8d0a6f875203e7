import { createRoot } from 'react-dom/client';
import { App } from '../src/router/App';

createRoot(document.getElementById('root')).render(<App />);

// Without this a browser may clear the stored data when it runs short of space.
navigator.storage?.persist();
