import { useEffect, useMemo, useState } from "react";
import { Animated, Easing, PanResponder } from "react-native";

const SLIDE_DISTANCE = 400;
const SLIDE_DURATION_MS = 200;
const CLOSING_DRAG_DISTANCE = 80;

const slideToRest = offset =>
    Animated.timing(offset, {
        toValue: 0,
        duration: SLIDE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
    }).start();

/** Slides a sheet in on mount. Dragging the view with `dragHandlers` down calls `onClose`. */
export const useSheetSlide = onClose => {
    const [offset] = useState(() => new Animated.Value(SLIDE_DISTANCE));

    useEffect(() => {
        slideToRest(offset);
    }, [offset]);

    const { panHandlers } = useMemo(
        () =>
            PanResponder.create({
                onStartShouldSetPanResponder: () => true,
                onPanResponderMove: (event, { dy }) => offset.setValue(Math.max(dy, 0)),
                onPanResponderEnd: (event, { dy }) => {
                    slideToRest(offset);
                    if (dy > CLOSING_DRAG_DISTANCE) {
                        onClose();
                    }
                },
            }),
        [offset, onClose],
    );

    const opacity = offset.interpolate({ inputRange: [0, SLIDE_DISTANCE], outputRange: [1, 0] });
    return {
        scrimStyle: { opacity },
        sheetStyle: { transform: [{ translateY: offset }] },
        dragHandlers: panHandlers,
    };
};
