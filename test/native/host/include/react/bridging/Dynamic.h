// Empty on purpose. React Native's own needs Folly, and the module uses none of it.
