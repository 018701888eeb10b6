/** The part of react-native-zeroconf that is used. The package has no types. */
declare module 'react-native-zeroconf' {
  type Backend = 'NSD' | 'DNSSD';

  interface ResolvedService {
    name: string;
    port: number;
    addresses?: string[];
    txt?: Record<string, string>;
  }

  export default class Zeroconf {
    on(event: 'resolved', listener: (service: ResolvedService) => void): this;
    on(event: 'error', listener: (error: Error) => void): this;
    scan(type: string, protocol: string, domain: string, backend: Backend): void;
    stop(backend: Backend): void;
    publishService(
      type: string,
      protocol: string,
      domain: string,
      name: string,
      port: number,
      txt: Record<string, string>,
      backend: Backend,
    ): void;
    unpublishService(name: string, backend: Backend): void;
    removeDeviceListeners(): void;
  }
}
