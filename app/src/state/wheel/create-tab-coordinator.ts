import {
  createSingleTabCoordinator,
  type TabCoordinator,
} from '../../data/wheel/tab-coordinator';

export function createTabCoordinator(): TabCoordinator {
  return createSingleTabCoordinator();
}
