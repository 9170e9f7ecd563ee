import './workbench.css';

import { createRoot } from 'react-dom/client';

import { Workbench } from './Workbench';

export function mountWorkbench(container: HTMLElement) {
  createRoot(container).render(<Workbench />);
}
