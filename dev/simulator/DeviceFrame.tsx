import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import type { Device } from '../browser/devices';
import { formatClockField } from './lakeClock';
import type { Simulation } from './simulation';

const TICK_MS = 100;
/** Limits the catch-up after the browser has suspended the page. */
const MAXIMUM_TICK_MS = 2_000;

interface DeviceFrameProps {
  simulation: Simulation;
  device: Device;
  appPath: string;
}

function StatusBar({ simulation }: { simulation: Simulation }) {
  const { wallTimeMs, isOnline, batteryPercent } = useStore(simulation.store);
  return (
    <div className="status-bar">
      <span>{formatClockField(wallTimeMs, 'time')}</span>
      <span>
        {isOnline ? 'Wi-Fi' : 'No network'} · {batteryPercent}%
      </span>
    </div>
  );
}

/** An iframe has no safe area insets, so the system bars are drawn outside it. */
export function DeviceFrame({ simulation, device, appPath }: DeviceFrameProps) {
  const stageRef = useRef<HTMLDivElement>(null);
  const frameRef = useRef<HTMLDivElement>(null);
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [scale, setScale] = useState(1);

  useEffect(() => {
    let previousTimeMs = Math.round(performance.now());
    const timer = setInterval(() => {
      const timeMs = Math.round(performance.now());
      // The handle appears once the app has started.
      const standIns = iframeRef.current?.contentWindow?.preview?.standIns;
      if (standIns !== undefined) {
        simulation.advanceDevice(standIns, Math.min(timeMs - previousTimeMs, MAXIMUM_TICK_MS));
      }
      previousTimeMs = timeMs;
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [simulation]);

  useEffect(() => {
    const stage = stageRef.current!;
    const frame = frameRef.current!;
    const observer = new ResizeObserver(() =>
      setScale(
        Math.min(1, stage.clientWidth / frame.offsetWidth, stage.clientHeight / frame.offsetHeight),
      ),
    );
    observer.observe(stage);
    observer.observe(frame);
    return () => observer.disconnect();
  }, []);

  const { width, height, insets } = device;
  return (
    <div ref={stageRef} className="stage">
      <div ref={frameRef} className="device" style={{ scale }}>
        <StatusBar simulation={simulation} />
        <iframe
          ref={iframeRef}
          title="Lake Lucerne app"
          src={appPath}
          width={width - insets.left - insets.right}
          height={height - insets.top - insets.bottom}
        />
        <div className="home-bar" />
      </div>
    </div>
  );
}
