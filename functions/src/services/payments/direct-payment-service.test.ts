import { testPaymentServiceContract } from '../../../../tests/support/payment-service-contract';
import { directPaymentService } from './direct-payment-service';

testPaymentServiceContract(directPaymentService);
