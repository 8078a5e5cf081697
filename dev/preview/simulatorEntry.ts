import './fonts.css';
import '../simulator/layout.css';
import '../simulator/controls.css';

import { createElement } from 'react';
import { createRoot } from 'react-dom/client';

import { createSimulation } from '../simulator/simulation';
import { Simulator } from '../simulator/Simulator';

const simulation = createSimulation(Date.now());
simulation.updateControls({ isOnline: __BACKEND_URL__ !== null });
createRoot(document.getElementById('root')!).render(createElement(Simulator, { simulation }));
