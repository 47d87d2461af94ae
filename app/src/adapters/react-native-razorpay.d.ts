// The package's entry file ships no types.
declare module "react-native-razorpay" {
  const RazorpayCheckout: {
    open(options: object): Promise<import("./razorpay-options").RazorpaySuccess>;
  };
  export default RazorpayCheckout;
}
