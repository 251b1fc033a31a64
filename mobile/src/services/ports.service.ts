import type { AppPorts } from '../types/ports.types';

let registeredPorts: AppPorts | null = null;

export function registerPorts(ports: AppPorts): void {
  registeredPorts = ports;
}

export function getPorts(): AppPorts {
  if (!registeredPorts) {
    throw new Error('getPorts() was called before registerPorts(ports)');
  }
  return registeredPorts;
}
