import { Component } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export default function MapView(props) {
  return <View testID="google-map" {...props} />;
}

export function Polygon(props) {
  return <View testID="polygon" {...props} />;
}

export class Marker extends Component {
  redraw() {}

  render() {
    return <View testID={`marker-${this.props.identifier}`} {...this.props} />;
  }
}
