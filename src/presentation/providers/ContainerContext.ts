import { createContext } from 'react';
import type { Container } from '../container/createContainer';

export const ContainerContext = createContext<Container | null>(null);
