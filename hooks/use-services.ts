import { createContext, useContext } from 'react';
import type { Services } from '@application/create-services';
import type { Transport } from '@application/transport/transport';

/** A screen watches the transport and warns it of a touch. Only the services play and stop. */
interface ScreenServices extends Omit<Services, 'transport'> {
	readonly transport: Pick<Transport, 'store' | 'position' | 'elapsed' | 'warmUp' | 'topUp'>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): ScreenServices {
	const services = useContext(ServicesContext);
	if (!services) throw new Error('No ServicesContext is above this component.');
	return services;
}
