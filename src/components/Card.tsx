import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

interface CardProps {
  children: ReactNode;
}

/** A rounded surface with a divider between its children. */
export const Card = ({ children }: CardProps): ReactNode => (
  <View className="overflow-hidden rounded-card bg-surface">
    {Children.toArray(children).map((child, index) => (
      <Fragment key={index}>
        {index > 0 && <View className="mx-4 h-px bg-raised" />}
        {child}
      </Fragment>
    ))}
  </View>
);
