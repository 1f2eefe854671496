/** Checks android/ and ios/ as far as is possible without their SDKs. Nothing here compiles them. */
import './nativeChecks/android';
import './nativeChecks/ios';
import './nativeChecks/linking';
