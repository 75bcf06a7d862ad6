import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '#src/theme/make-styles.js';
import { sharedStyle } from '#src/theme/shared-style.js';
import { useToastClearance } from '#src/toast/use-toast-clearance.js';

import { Footer } from './frame/footer.jsx';
import { FrameContext } from './frame/frame-context.js';
import { Header } from './frame/header.jsx';
import { ListArea } from './frame/list-area.jsx';
import { ScrollArea } from './frame/scroll-area.jsx';

const insetOf = sharedStyle((paddingLeft, paddingRight, paddingTop) => ({ paddingLeft, paddingRight, paddingTop }));

/** The one frame. It also works outside the navigator, so it reads the navigation contexts and not their hooks. */
export function Screen({ banners, children, footer, gap, hero, list, onBack, ref, scroll = true, ...header }) {
  const styles = useStyles();
  const { left, right, top } = useSafeAreaInsets();
  const frame = use(FrameContext);
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const liftToasts = useToastClearance(navigation);

  // canGoBack() answers for the top of the stack, so it would give a covered first screen an arrow.
  const isPushed = navigation?.getState().routes.findIndex(({ key }) => key === route?.key) > 0;
  const goBack = isPushed ? navigation.goBack : null;

  function content() {
    if (list)
      return (
        <ListArea ref={ref} gap={gap} {...list}>
          {children}
        </ListArea>
      );
    if (scroll)
      return (
        <ScrollArea ref={ref} gap={gap} hero={hero}>
          {children}
        </ScrollArea>
      );

    return children;
  }

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.bar, insetOf(left, right, top)]}>
        {hero ? null : (
          <Header trailing={frame.headerAction} onBack={onBack === undefined ? goBack : onBack} {...header} />
        )}
      </View>
      {frame.banners}
      {banners}
      <View style={[styles.body, insetOf(left, right)]}>{content()}</View>
      <Footer onLayout={liftToasts}>{footer}</Footer>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { backgroundColor: colors.page, flex: 1 },
  bar: { backgroundColor: colors.header },
  body: { flex: 1 },
}));
