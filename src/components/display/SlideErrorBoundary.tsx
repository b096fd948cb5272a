import type { Slide } from '@rafters/domain/slides/buildSlides';
import { Component, type ReactNode } from 'react';

interface SlideErrorBoundaryProps {
  slide: Slide;
  onError?: (slide: Slide) => void;
  children: ReactNode;
}

interface SlideErrorBoundaryState {
  slide?: Slide;
  hasFailed: boolean;
}

/** Logs a slide that throws and draws nothing for it, until it is given new data. */
export class SlideErrorBoundary extends Component<
  SlideErrorBoundaryProps,
  SlideErrorBoundaryState
> {
  override state: SlideErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromProps(
    { slide }: SlideErrorBoundaryProps,
    state: SlideErrorBoundaryState,
  ): SlideErrorBoundaryState | null {
    return slide === state.slide ? null : { slide, hasFailed: false };
  }

  static getDerivedStateFromError(): SlideErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error): void {
    console.error(`Slide "${this.props.slide.id}" failed to render`, error);
    this.props.onError?.(this.props.slide);
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
