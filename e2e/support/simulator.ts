// A client of the simulator's control API; see docs/simulator.md.
import { create } from 'axios';

import type { Device } from '@/api/generated';

import { SIMULATOR_URL } from './environment';

export type SimulatedDevice = {
  serial: string;
  type: Device['type'];
  state: { on?: boolean; level?: number; setpointC?: number; locked?: boolean };
};

type SimulatedGateway = { serial: string; isConnected: boolean; devices: SimulatedDevice[] };

type Reading = {
  kind: 'occupancy' | 'temp' | 'lux' | 'kwh';
  value: number;
  /** Back-dates the reading's timestamp. */
  ageSeconds?: number;
};

const httpClient = create({ baseURL: SIMULATOR_URL, proxy: false });

/** Starts an unclaimed gateway whose devices report only what a test tells them to. */
export async function createSimulatedGateway(
  deviceTypes: Device['type'][],
): Promise<SimulatedGateway> {
  const devices = deviceTypes.map((type) => ({ type }));
  return (await httpClient.post<SimulatedGateway>('/gateways', { devices })).data;
}

export async function isGatewayConnected(serial: string): Promise<boolean> {
  const { data: gateways } = await httpClient.get<SimulatedGateway[]>('/gateways');
  return gateways.some((gateway) => gateway.serial === serial && gateway.isConnected);
}

export async function setGatewayBehaviour(
  serial: string,
  behaviour: 'acknowledge' | 'silent' | 'disconnect',
): Promise<void> {
  await httpClient.put(`/gateways/${serial}/behaviour`, { behaviour });
}

export async function getSimulatedState(serial: string): Promise<SimulatedDevice['state']> {
  return (await httpClient.get<SimulatedDevice>(`/devices/${serial}`)).data.state;
}

export async function sendReading(serial: string, reading: Reading): Promise<void> {
  await httpClient.post(`/devices/${serial}/readings`, reading);
}

export async function triggerMotion(serial: string): Promise<void> {
  await httpClient.post(`/devices/${serial}/motion`);
}

export async function setWallSwitch(serial: string, level: number): Promise<void> {
  await httpClient.post(`/devices/${serial}/state`, { level });
}

export async function triggerAccess(
  serial: string,
  kind: 'card' | 'key' | 'refused-card' | 'forced',
): Promise<void> {
  await httpClient.post(`/devices/${serial}/access`, { kind });
}
